export function createLongText(length: number): string {
  return 'Thiruvananthapuram Semiconductor wins a ₹1,24,500 crore order. '
    .repeat(10)
    .slice(0, length)
}
