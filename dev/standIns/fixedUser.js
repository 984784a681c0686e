/** A fixed user, token and sign-in code. Only the in-memory API in test/support accepts them. */
export const FIXED_USER = {
  id: '00000000-0000-4000-8000-00000000f1ed',
  email: 'alex@example.com',
  name: 'Alex',
};

export const FIXED_TOKEN = 'fixed-user-token';

export const FIXED_CODE = '12345678';
