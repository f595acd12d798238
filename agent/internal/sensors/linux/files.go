package linux

import (
	"os"
	"strconv"
	"strings"

	"golang.org/x/sys/unix"
)

// readFile reads the file at path below the root directory.
func (s *System) readFile(path string) (string, error) {
	content, err := os.ReadFile(s.root + path)
	return string(content), err
}

// readCounterFile reads a procfs file that is read every few seconds. The file stays open,
// since opening it costs as much as reading it.
func (s *System) readCounterFile(path string) (string, error) {
	file, isOpen := s.counterFiles.Load(path)
	if !isOpen {
		opened, err := os.Open(s.root + path)
		if err != nil {
			return "", err
		}
		file, _ = s.counterFiles.LoadOrStore(path, opened)
	}
	return readFromStart(int(file.(*os.File).Fd()))
}

// readProcessFile makes three system calls, where os.ReadFile also calls fstat, tries to
// register the file with the poller, and reads until it gets no bytes.
func readProcessFile(procDirectory *os.File, relativePath string) (string, error) {
	descriptor, err := unix.Openat(int(procDirectory.Fd()), relativePath, unix.O_RDONLY|unix.O_CLOEXEC, 0)
	if err != nil {
		return "", err
	}
	defer func() { _ = unix.Close(descriptor) }()
	return readFromStart(descriptor)
}

// readFromStart takes a short read as the end of the file. For procfs this holds if no record
// is longer than the buffer, which excludes the mount table.
func readFromStart(descriptor int) (string, error) {
	var content strings.Builder
	var buffer [2048]byte
	for {
		byteCount, err := unix.Pread(descriptor, buffer[:], int64(content.Len()))
		if err != nil {
			return "", os.NewSyscallError("pread", err)
		}
		content.Write(buffer[:byteCount])
		if byteCount < len(buffer) {
			return content.String(), nil
		}
	}
}

// splitFields fills fields with the first space-separated fields of line, without allocating.
// It reports whether line has that many fields.
func splitFields(line string, fields []string) bool {
	for index := range fields {
		fields[index], line, _ = strings.Cut(strings.TrimLeft(line, " "), " ")
		fields[index] = strings.TrimSuffix(fields[index], "\n")
		if fields[index] == "" {
			return false
		}
	}
	return true
}

// parseCount returns 0 for a field that is not an unsigned integer.
func parseCount(field string) uint64 {
	count, err := strconv.ParseUint(field, 10, 64)
	if err != nil {
		return 0
	}
	return count
}
