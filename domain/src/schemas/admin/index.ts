// The API under /admin/api/: the rules of each input, and the type of each response.
export * from './categories';
export * from './form-edit';
export * from './inbox';
export * from './map-import';
export * from './paging';
export * from './photos';
export * from './places';
export * from './sign-in';
export * from './town';
