export default {
  name_required: 'Enter the customer’s name.',
};
