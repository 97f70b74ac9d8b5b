// A phone runs joi's browser build, which reads the global URL class as it loads.
jest.mock('joi', () => require('joi/dist/joi-browser.min.js'));
global.self = global;
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

const emailField = require('./fields').createEmailField();

describe('an email field on a phone', () => {
  it.each(['info@müller.de', 'josé@taller.es', 'почта@пример.рф'])(
    'accepts %s as typed',
    email => {
      expect(emailField.validate(email)).toEqual({ value: email });
    },
  );

  it.each(['info@müller', 'info@mül ler.de', 'info@müller.de@shop.de'])(
    'rejects %s',
    email => {
      expect(emailField.validate(email).error).toBeDefined();
    },
  );
});
