export { default } from '../screens/invoices/SellerScreen';
