export { startHarness as default } from './harnessProcess';
