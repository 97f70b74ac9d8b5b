export default {
  status_draft: 'Draft',
  status_sent: 'Sent',
  status_accepted: 'Accepted',
};
