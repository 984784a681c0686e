/** Stands in for mail: the code is printed in the terminal. */
export const printingMailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
