export { CreditSections } from './components/CreditSections';
export { DataTransferSection } from './components/DataTransferSection';
export { OperatorSection } from './components/OperatorSection';
