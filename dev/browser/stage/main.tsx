import { createRoot } from 'react-dom/client';
import { adoptAppColors, elementById } from '../page';
import { Stage } from './Stage';
import './stage.css';
import './panel.css';

adoptAppColors();
createRoot(elementById('stage')).render(<Stage />);
