// The frame of a recycled list's row. A phone reads rows by where they are drawn, so it is plain.
export { View as ListCell } from 'react-native';
