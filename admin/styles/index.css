@import './base.css';
@import './layout.css';
@import './buttons.css';
@import './forms.css';
@import './media.css';
