export default {
  title: 'Backup',
  switch_label: 'Back up to my account',
  switch_on_hint: 'Sign in on any phone to get your shop back.',
  switch_off_hint:
    'Quotes, customers and rates stay on this phone. Photos and your logo still upload.',
  turn_off_title: 'Turn off backup?',
  turn_off_message:
    'New work won’t reach your other phones, and is gone if this phone is lost. What’s already backed up stays in your account, and so do photos you remove.',
  turn_off: 'Turn off',
  keep_on: 'Keep it on',

  backed_up_now: 'Backed up just now',
  backed_up_minutes_one: 'Backed up 1 minute ago',
  backed_up_minutes_other: 'Backed up {{count}} minutes ago',
  backed_up_hours_one: 'Backed up 1 hour ago',
  backed_up_hours_other: 'Backed up {{count}} hours ago',
  backed_up_days_one: 'Backed up 1 day ago',
  backed_up_days_other: 'Backed up {{count}} days ago',
  not_backed_up: 'Not backed up yet',
  pending_one: '1 change waiting',
  pending_other: '{{count, number}} changes waiting',
  pending_photos_one: '1 photo waiting',
  pending_photos_other: '{{count, number}} photos waiting',
  state_current: 'Your quotes, customers and rates are safe.',
  state_syncing: 'Backing up now…',
  state_pending: 'Saved on this phone.',
  state_offline: 'You’re offline. Backup continues when you’re connected.',
  state_failed: 'Backup didn’t finish. {{reason}}',
  state_photos_failed:
    'The upload didn’t finish. Everything else is backed up.',
  state_over_quota:
    'Your account’s backup space is full. Delete drafts you don’t need, then retry.',
  update_title: 'Update Coatbook',
  update_message:
    'Another phone saved changes with a newer version. Update this app to see them.',

  restore_checking: 'Opening your account…',
  restore_restoring_title: 'Restoring your shop',
  restore_restoring_message:
    'Your quotes, customers and rates are on their way to this phone.',
  restore_offline_title: 'You’re offline',
  restore_offline_message:
    'This phone needs a connection once to load your account. Anything you backed up is safe.',
  restore_failed_title: 'Couldn’t load your account',
  restore_failed_message: '{{reason}} Anything you backed up is safe.',
  restore_outdated_title: 'Update Coatbook to continue',
  restore_outdated_message:
    'Your shop was backed up by a newer version. It’s safe, and opens once you update this app.',
  restore_progress: 'Restore progress',
  restore_percent: '{{percent}}% restored',
  restore_paused: 'Paused at {{percent}}%. It picks up from here.',

  notice_edited_copy_title: '{{source}} was changed on two phones',
  notice_edited_copy_message:
    'Nothing was lost. The other version is now {{number}}.',
  notice_sent_copy_title: '{{source}} was sent from two phones',
  notice_sent_copy_message:
    'Both versions are kept. Check which one your customer is going by.',
  notice_renumbered_title: '{{source}} is now {{number}}',
  notice_renumbered_message:
    'Two phones used the same number, so the draft got the next free one.',
  open_quote: 'Open {{number}}',
  dismiss_notice: 'Dismiss: {{title}}',
};
