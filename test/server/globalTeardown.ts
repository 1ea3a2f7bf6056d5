export { stopHarness as default } from './harnessProcess';
