import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { waitForPaint } from '../src/utils/waitForPaint';
import { loadSampleData } from './sampleData/loadSampleData';
import { createBrowserServices } from './services/createBrowserServices';
import './preview.css';

const services = createBrowserServices();
const phoneFrame = document.getElementById('phone');
const sampleButton = document.getElementById('sample-button');
const sampleMessage = document.getElementById('sample-message');
const root = createRoot(phoneFrame);
let mountCount = 0;

/** Starts the app, or restarts it so that it reads the database again. */
function mountApp() {
  mountCount += 1;
  root.render(<App key={mountCount} services={services} />);
}

// The running app has its own database connection, so it must not write during the load.
function setIsLoading(isLoading) {
  sampleButton.disabled = isLoading;
  phoneFrame.inert = isLoading;
}

async function handleSampleClick() {
  setIsLoading(true);
  sampleMessage.textContent = 'Loading…';
  await waitForPaint();
  try {
    await loadSampleData(services);
    sampleMessage.textContent =
      'Sample data loaded. To start over, use Erase all data in Settings.';
  } catch (error) {
    console.error(error);
    sampleMessage.textContent = 'Couldn’t load all of the sample data. The console has the cause.';
  }
  // browserDatabase copies the last commit to IndexedDB in a timer, which must fire first.
  await waitForPaint();
  mountApp();
  setIsLoading(false);
}

sampleButton.addEventListener('click', handleSampleClick);
mountApp();
