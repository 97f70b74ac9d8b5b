export const createAccountApi = client => ({
  deleteAccount: async () => {
    await client.delete('/account');
  },
});
