import CustomerDetailScreen from './CustomerDetailScreen';
import CustomerEditScreen from './CustomerEditScreen';

export default {
  CustomerDetail: CustomerDetailScreen,
  CustomerEdit: CustomerEditScreen,
};
