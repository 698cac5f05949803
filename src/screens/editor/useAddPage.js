export function useAddPage() {
    return () => null;
}
