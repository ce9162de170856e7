export {pressWithLostResponse as submitWithLostResponse} from './renderApp';
