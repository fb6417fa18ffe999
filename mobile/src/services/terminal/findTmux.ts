/**
 * Defines `find_tmux`, which sets `$tmux` and succeeds if that is version 3.2 or newer. An exec
 * channel reads no login files, so conda's or Homebrew's tmux needs the login shell's PATH. That
 * is slow, and is tried second. tcsh accepts `-l` only as its sole flag.
 */
export const FIND_TMUX_FUNCTION = `is_recent_tmux() {
  case $("$1" -V 2>/dev/null) in ''|'tmux '[012].*|'tmux 3.'[01]|'tmux 3.'[01][a-z]) return 1 ;; esac
}
find_tmux() {
  tmux=$(command -v tmux)
  is_recent_tmux "$tmux" && return
  login_path=$({ "$SHELL" -ilc env </dev/null || echo env | "$SHELL" -l; } 2>/dev/null | sed -n 's/^PATH=//p' | tail -n 1)
  login_tmux=$(PATH=$login_path; command -v tmux)
  is_recent_tmux "$login_tmux" && tmux=$login_tmux && return
  tmux=\${tmux:-$login_tmux}
  return 1
}`;
