export function readDefaultServer(): string {
    return location.origin;
}
