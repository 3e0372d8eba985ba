import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { Desk } from './components/Desk';
import { loadFonts } from './fonts';
import { browserServices } from './services';

const MIN_DESK_WIDTH = 760;

// A wide window shows the app in a phone-sized frame, beside the demo accounts.
const hasDesk = window.self === window.top && window.innerWidth >= MIN_DESK_WIDTH;

loadFonts().then(() => {
  createRoot(document.getElementById('root')).render(
    hasDesk ? <Desk /> : <App services={browserServices} />,
  );
});
