export function generateMapPage() {}
