import classes from './parts.module.css';

/** A list's filters. They share one row at a desk, and stand two to a row on a phone. */
export const Filters = ({ children }) => <div className={classes.filters}>{children}</div>;
