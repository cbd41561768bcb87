import { createMetroConfig } from '../../metro.base.js';

export default createMetroConfig(import.meta.dirname);
