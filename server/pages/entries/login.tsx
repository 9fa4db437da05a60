import { renderPage } from '../layout/renderPage';
import { LoginPage } from '../login/LoginPage';

renderPage(<LoginPage />);
