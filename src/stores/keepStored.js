export { keepStored } from '../services/storage';
