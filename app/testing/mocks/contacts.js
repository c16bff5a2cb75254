// Mirrors react-native-contacts' index.ts. A test gives the records, shaped as in its type.ts.
export default { getAllWithoutPhotos: jest.fn(async () => []) }
