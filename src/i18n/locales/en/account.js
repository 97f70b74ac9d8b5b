export default {
  error_no_connection: 'No connection. Check your signal or Wi-Fi.',
  error_timeout: 'The server took too long to answer.',
  error_server: 'The server had a problem. Try again in a moment.',
  error_session_ended: 'You have been signed out.',
  error_invalid_credentials: 'That email and password don’t match.',
  error_email_taken: 'That email already has an account.',
  error_rate_limited_one: 'Too many tries. Wait a minute, then try again.',
  error_rate_limited_other:
    'Too many tries. Wait {{count}} minutes, then try again.',
};
