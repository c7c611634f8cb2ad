import { copy } from '../stores/copying';

export const useCopy = () => ({ copy });
