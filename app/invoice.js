export { default } from '../screens/invoices/InvoiceScreen';
