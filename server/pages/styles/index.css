@import './theme.css';
@import './layout.css';
@import './buttons.css';
@import './forms.css';
