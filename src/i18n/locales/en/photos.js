export default {
  photos: 'Photos',
  add_photo: 'Add photo',
  add_hint: 'Take one or choose from your gallery',
  photo_count: '{{count}} shown on the quote',
  add_title: 'Add a photo',
  limit_title: 'No room for more photos',
  add_failed: 'Photo not added',
  take_photo: 'Take photo',
  choose_from_gallery: 'Choose from gallery',
  import_failed:
    'That picture couldn’t be saved. Try another one, or free up space on this phone.',
  gallery_failed: 'Your gallery didn’t open. Try again.',

  thumbnail_label: 'Photo {{position}}',
  thumbnail_label_with_state: 'Photo {{position}}, {{state}}',
  state_pending: 'Pending',
  state_uploaded: 'Uploaded',
  state_failed: 'Failed',
  detail_pending: 'Saved on this phone and waiting to upload.',
  detail_offline: 'Saved on this phone. It uploads when you’re back online.',
  detail_uploaded: 'Stored in your account.',
  detail_failed: 'This photo didn’t upload, so it’s only on this phone.',
  failure_storage_full:
    'Your account’s photo storage is full. Remove photos you don’t need, then retry.',
  failure_too_large: 'The photo is too large to upload.',
  failure_unreadable:
    'The server couldn’t read the photo. Retry, or add it again.',
  failure_missing_file:
    'The photo’s file is no longer on this phone. Add it again.',
  failure_connection:
    'The upload kept getting cut off. Retry with a better signal.',
  failure_server:
    'The server had a problem with the upload. Retry in a moment.',
  retry_upload: 'Retry upload',
  retry_upload_label: 'Retry upload of photo {{position}}',

  viewer_title: 'Photo {{position}} of {{total}}',
  previous_photo: 'Previous photo',
  next_photo: 'Next photo',
  unavailable_title: 'Photo not on this phone yet',
  unavailable_message:
    'It appears once you’re online and the phone that took it has uploaded it.',
  remove_photo: 'Remove photo',
  remove_title: 'Remove this photo?',
  remove_message: 'It comes off this quote. Your gallery isn’t changed.',
  remove_confirm: 'Remove',

  camera_hint: 'Fill the frame with the part',
  camera_starting: 'Starting the camera',
  torch_on: 'Turn light on',
  torch_off: 'Turn light off',
  capture_failed: 'The photo wasn’t taken. Try again.',
  denied_title: 'Camera access is off',
  denied_message:
    'Allow the camera in Settings, or use a photo you already have.',
  open_settings: 'Open Settings',
  no_camera_title: 'No camera found',
  no_camera_message: 'You can still use a photo from your gallery.',
  camera_failed_title: 'The camera didn’t start',
  camera_failed_message:
    'Another app may be using it. Try again, or use a photo from your gallery.',
  try_again: 'Try again',
};
