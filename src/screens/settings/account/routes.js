import DeleteAccountScreen from './DeleteAccountScreen';

export default { DeleteAccount: DeleteAccountScreen };
