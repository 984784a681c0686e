/** Opens the browser's file dialog with these input attributes. Resolves to a File, or null. */
export function chooseBrowserFile(attributes) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...attributes });
  document.body.append(input);
  return new Promise((resolve) => {
    function finish() {
      input.remove();
      resolve(input.files[0] ?? null);
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
