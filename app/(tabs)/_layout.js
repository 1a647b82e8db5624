export { default } from '../../screens/shell/TabBar';
