/** For `.catch(ignore)`, where a failure changes nothing for the captain or the work is tried again anyway. */
export function ignore() {}
