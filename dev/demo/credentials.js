export const DEMO_CREDENTIALS = {
  email: 'demo@example.com',
  password: 'ridgeway-demo',
};
