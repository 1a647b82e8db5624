export { default } from '../screens/invoices/InvoiceListScreen';
