/** Moves `from` towards `to` by `share`, in [0, 1]. Both are "#RRGGBB". */
export function mixColors(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map(offset => {
    const [start, end] = [from, to].map(color =>
      parseInt(color.slice(offset, offset + 2), 16)
    );
    const channel = Math.round(start + (end - start) * share);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`.toUpperCase();
}
