export { createLocalPurchases as createPurchaseService } from './local';
