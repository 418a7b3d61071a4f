import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from './services/createBrowserServices';
import './preview.css';

createRoot(document.getElementById('phone')).render(<App services={createBrowserServices()} />);
