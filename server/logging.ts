import pick from 'lodash/pick';

/** Leaves out an error's other properties, where database drivers put the values of the row. */
export const loggable = (error: unknown) => pick(error, ['name', 'code', 'message', 'stack']);
