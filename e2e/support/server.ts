/** The server that this test run started. The helpers in server/test/sign-in.ts take it as it is. */
export const server = {
  url: String(process.env.TEST_SERVER_URL),
  mailer: {
    /** The code in the newest mail to this address. */
    async codeFor(email: string): Promise<string> {
      const response = await fetch(`${server.url}/mailbox/${encodeURIComponent(email)}`);
      if (!response.ok) throw new Error(`No code was mailed to ${email}.`);
      return response.text();
    },
  },
};
