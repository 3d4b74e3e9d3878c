export { ExportSection } from './components/ExportSection';
export { ImportFileSection } from './components/ImportFileSection';
export { ImportPreview } from './components/ImportPreview';
