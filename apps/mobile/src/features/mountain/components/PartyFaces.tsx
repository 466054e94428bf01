import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/shared/components/ui/Avatar";
import { Text } from "@/shared/components/ui/Text";
import type { Party } from "../services/climb";
import { CAPTION_HEIGHT } from "../services/markers";
import { describeFace } from "../services/words";
import { scene } from "../tokens";
import { Count } from "./Count";
import { innerSize, Token } from "./Token";

interface PartyFacesProps {
  party: Party;
  folded: boolean;
  caption: string | null;
  cell: number;
  onOpenPlayer: (membershipId: string) => void;
  onUnfold: () => void;
}

/** One player, or a duo or team on a ground of its own. */
export function PartyFaces({
  party,
  folded,
  caption,
  cell,
  onOpenPlayer,
  onUnfold,
}: PartyFacesProps): ReactElement {
  const { members, standing, hasViewer } = party;
  return (
    <View className="items-center">
      <View
        className="w-full flex-row flex-wrap justify-center"
        style={
          members.length > 1 && {
            borderRadius: cell / 2,
            backgroundColor: scene.teamGround,
            boxShadow: scene.glassEdge,
          }
        }
      >
        {members.slice(0, folded ? 1 : undefined).map((member, index) => (
          <Token
            key={member.id}
            cell={cell}
            standing={standing}
            own={hasViewer && index === 0}
            label={describeFace(member, party)}
            onPress={() => onOpenPlayer(member.id)}
          >
            <Avatar
              name={member.displayName}
              photoUrl={member.photoUrl}
              size={innerSize(cell)}
              greyed={standing === "out"}
            />
          </Token>
        ))}
        {folded && <Count count={members.length - 1} standing={standing} cell={cell} onOpen={onUnfold} />}
      </View>
      {caption !== null && (
        <View
          aria-hidden
          className={`-mt-0.5 max-w-full rounded-full px-1 ${hasViewer ? "bg-brand" : "bg-page"}`}
        >
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            weight="bold"
            color={hasViewer ? "black" : standing === "out" ? "muted" : "ink"}
            style={{ fontSize: cell / 4.4, lineHeight: CAPTION_HEIGHT, paddingHorizontal: 1 }}
          >
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}
