export default {
  app_name: 'Coatbook',
  tagline: 'Powder coating quotes, priced and sent from the counter.',

  email: 'Email',
  email_placeholder: 'you@yourshop.com',
  email_required: 'Enter your email.',
  password: 'Password',
  password_required: 'Enter your password.',
  password_hint: 'At least {{min}} characters.',
  password_too_short: 'Use at least {{min}} characters.',
  show_password: 'Show password',
  hide_password: 'Hide password',
  auth_offline: 'You’re offline. This step needs a connection.',

  sign_in: 'Sign in',
  sign_in_title: 'Sign in to your shop',
  forgot_password: 'Forgot password?',
  no_account_prompt: 'New to Coatbook?',
  signed_out_expired:
    'You were signed out. Your quotes are safe; sign in to get back to them.',
  signed_out_deleted: 'Your account and its data have been deleted.',

  create_account: 'Create account',
  create_account_title: 'Create your account',
  has_account_prompt: 'Have an account?',
  storage_title: 'What’s stored on our server',
  storage_message:
    'Your sign-in, your photos and, unless you turn it off, a backup of your shop, rates, customers and quotes.',

  reset_title: 'Reset your password',
  reset_message:
    'Enter the email you sign in with, and we’ll send a link to choose a new password.',
  reset_send: 'Send reset link',
  reset_sent_title: 'Check your email',
  reset_sent_message:
    'If {{email}} has an account, a reset link is on its way.',
  reset_sent_hint:
    'Open the link to choose a new password, then sign in here. If it doesn’t arrive in a few minutes, look in your spam folder.',
  reset_missing_prompt: 'No email?',
  reset_again: 'Try again',
  back_to_sign_in: 'Back to sign in',

  open_failed: 'Your shop didn’t open',
  account: 'Account',
  signed_in_as: 'Signed in as',
  sign_out: 'Sign out',
  sign_out_title: 'Sign out?',
  sign_out_message:
    'Your quotes stay on this phone. You’ll need a connection to sign in again.',
  sign_out_waiting_title: '{{waiting}} waiting',
  sign_out_waiting_message:
    'What hasn’t reached your account stays on this phone only, until you sign in here again.',
  sign_out_anyway: 'Sign out anyway',
  change_count_one: '1 change',
  change_count_other: '{{count}} changes',
  photo_count_one: '1 photo',
  photo_count_other: '{{count}} photos',
  changes_and_photos: '{{changes}} and {{photos}}',

  delete_title: 'Delete account',
  delete_account: 'Delete account and data',
  delete_warning_title: 'This can’t be undone',
  delete_warning_message: 'Everything below is erased for {{email}}.',
  delete_server_title: 'On our server',
  delete_login: 'Your sign-in',
  delete_login_detail: 'Email and scrambled password',
  delete_backup: 'Your backup',
  delete_backup_detail: 'Shop, rates, price list, colors, customers and quotes',
  delete_photos: 'Your photos',
  delete_photos_detail: 'Job photos and your logo',
  delete_phones_title: 'On your phones',
  delete_this_phone: 'This phone',
  delete_this_phone_detail: 'Every quote, customer and photo, right away',
  delete_other_phones: 'Other signed-in phones',
  delete_other_phones_detail: 'The same, as soon as they’re online',
  delete_footnote:
    'Customers keep the quotes you sent them. The server keeps only a random account number, so your other phones know to erase their copy.',
  delete_offline: 'You’re offline. Deleting your account needs a connection.',
  delete_confirm_title: 'Delete everything?',
  delete_confirm_message:
    'The account {{email}} and all of its quotes, customers and photos will be gone for good.',
  delete_confirm: 'Delete forever',
  delete_cancel: 'Keep my account',
  delete_failed: 'Nothing was erased from this phone',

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
