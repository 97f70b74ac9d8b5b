import Share from 'react-native-share';

export const share = {
  async open({ uri, mimeType, subject, message }) {
    const { success } = await Share.open({
      url: uri,
      type: mimeType,
      subject,
      message,
      // By default a dismissal rejects, with nothing to tell it from a failure.
      failOnCancel: false,
    });
    return success ? 'completed' : 'canceled';
  },
};
