export const account = {
  title: 'Account',
  signIn: 'Sign in',
  intro: 'An account lets you share timetables. Your other records stay on this device.',
  sendCode: 'Send code',
  checkEmail: 'Check your email',
  codeSent: 'An eight-digit code is on its way to {{email}}. It works for {{minutes}} minutes.',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Change email',
  changeName: 'Change your name',
  fields: {
    name: 'Your name',
    nameHint: 'Your family sees this beside your changes.',
    email: 'Email',
    emailHint: 'You get a code instead of a password. Other members never see this address.',
    code: 'Code',
  },
  sessionExpired:
    'Sign in again to keep sharing. Your changes are saved here and sent once you do.',
  signInFailure: {
    unreachable:
      'Signing in isn’t possible just now. Everything but sharing still works on this device.',
    refused: 'You weren’t signed in. Everything but sharing still works on this device.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your own records stay. Shared timetables leave this device until you sign in again.',
    confirmLabel: 'Sign out',
  },
  signOutEverywhereDetail: 'For a lost phone.',
  signOutEverywhere: {
    title: 'Sign out everywhere?',
    message: 'Every device, this one too, stops sharing until you sign in on it again.',
    confirmLabel: 'Sign out everywhere',
  },
  pendingEdits_one: '1 change hasn’t been sent. It waits here until you sign in again.',
  pendingEdits_other:
    '{{count}} changes haven’t been sent. They wait here until you sign in again.',
  delete: {
    title: 'Delete your account?',
    message:
      'Your own records and timetables stay on this device. You leave the timetables you joined. This can’t be undone.',
    confirmLabel: 'Delete account',
  },
  affectedMembers: '{{names}} will lose {{child}}’s timetable.',
};
