export { dropTemplateDatabase as default } from './templateDatabase';
