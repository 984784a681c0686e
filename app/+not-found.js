export { default } from '../src/components/common/NotFound';
