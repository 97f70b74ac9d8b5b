export const UPLOAD_STATE_STYLES = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { icon: 'cloud-check-outline', tone: 'success' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
};
