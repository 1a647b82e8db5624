export { default } from '../../screens/inventory/StockScanScreen';
