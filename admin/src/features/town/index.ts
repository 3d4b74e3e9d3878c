export { LegalTextsForm } from './components/LegalTextsForm';
export { MapImportPanel } from './components/MapImportPanel';
export { MapImportReport } from './components/MapImportReport';
export { OperatorForm } from './components/OperatorForm';
export { TownBasicsForm } from './components/TownBasicsForm';
export { TownMap } from './components/TownMap';
export { TownSections } from './components/TownSections';
export { useMapImport, useMapImportCompletion } from './hooks/use-map-import';
export { useTown } from './hooks/use-town';
