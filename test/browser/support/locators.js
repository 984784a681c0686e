/** Locators and actions by accessible name. `scope` is a page or a locator. */
const getByRoleAndName = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const getButton = (scope, name) => getByRoleAndName(scope, 'button', name);
export const getCheckbox = (scope, name) => getByRoleAndName(scope, 'checkbox', name);
export const getHeading = (scope, name) => getByRoleAndName(scope, 'heading', name);
export const getRadio = (scope, name) => getByRoleAndName(scope, 'radio', name);
export const getTab = (scope, name) => getByRoleAndName(scope, 'tab', name);

// Screens lower in the navigation stack stay in the DOM, hidden.
export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

/** A list card or grid block whose accessible name starts with `title`. */
export const getCard = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const clickButton = (scope, name) => getButton(scope, name).click();

export const clickDialogButton = (page, name) => clickButton(page.getByRole('dialog'), name);

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function fillAndSave(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await clickButton(page, 'Save');
}

/** Clicks `trigger` and answers the file chooser that it opens with `file`. */
export async function chooseFile(page, trigger, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(file);
}
