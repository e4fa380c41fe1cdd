export { sampleEvenly } from '@minnebo/domain/sampling.js';
