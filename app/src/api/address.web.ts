export const API_ADDRESS: string = window.location.origin;
