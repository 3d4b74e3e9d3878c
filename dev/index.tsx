import { registerRootComponent } from 'expo';
import { applyBrowserFixes } from './preview/browser-fixes';
import { PhonePage } from './preview/PhonePage';
import { SimulatorPage } from './preview/SimulatorPage';
import './preview/preview.css';

// The simulator page loads this entry again in an iframe, which is narrow and so shows the phone.
const wideWindowQuery = matchMedia('(min-width: 860px)');
wideWindowQuery.addEventListener('change', () => location.reload());

applyBrowserFixes();
registerRootComponent(wideWindowQuery.matches ? SimulatorPage : PhonePage);
