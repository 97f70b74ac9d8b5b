/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAuthApi = client => ({
  /** @returns {Promise<Schemas['SessionResponse']>} */
  register: async ({ email, password }) =>
    (await client.post('/auth/register', { email, password })).data,

  /** @returns {Promise<Schemas['SessionResponse']>} */
  logIn: async ({ email, password }) =>
    (await client.post('/auth/login', { email, password })).data,

  /** @returns {Promise<Schemas['SessionResponse']>} */
  refreshTokens: async refreshToken =>
    (await client.post('/auth/refresh', { refreshToken })).data,

  logOut: async refreshToken => {
    await client.post('/auth/logout', { refreshToken });
  },

  requestPasswordReset: async email => {
    await client.post('/auth/reset', { email });
  },
});
