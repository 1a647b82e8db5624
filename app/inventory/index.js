export { default } from '../../screens/inventory/InventoryScreen';
